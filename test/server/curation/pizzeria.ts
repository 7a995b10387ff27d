import { daysAgo } from '../../support/fixtures';
import { startServer } from '../../support/server';
import { atOnce } from '../accounts/requests';

/** Two curators, two scouts, and a chain's branch whose $12 cheese pizza was checked 40 days ago. */
export async function startPizzeria() {
  const server = await startServer();
  const [curator, colleague] = await atOnce(2, () => server.addCurator());
  const [ann, bob] = await atOnce(2, () => server.addMember());
  const addBranch = () => server.addPlace({ chainName: 'Vesuvio' });
  const place = await addBranch();
  const price = await server.addPrice(place, { refreshedAt: daysAgo(40) });
  return { server, curator, colleague, ann, bob, place, price, addBranch };
}
