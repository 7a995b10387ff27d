import { daysAgo } from '../../support/fixtures';
import { atOnce } from '../../support/requests';
import { startServer } from '../../support/server';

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
