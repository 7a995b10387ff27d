// What several screen tests have in common.
import type { App } from './drivers/driver';
import { daysAgo } from './fixtures';
import type { TestServer } from './server';

export const VIENNA = { lat: 38.9, lng: -77.26 };
export const RESTON = { lat: 38.96, lng: -77.35 };
export const LORTON = { lat: 38.7, lng: -77.22 };

export async function addPizzeriaAndGrocery(server: TestServer) {
  const pizzeria = await server.addPlace({ name: 'Zesty Pies', ...VIENNA });
  const grocery = await server.addPlace({ name: 'Acme Market', type: 'grocery', ...LORTON });
  await server.addPrice(pizzeria, {
    itemName: 'Hot Jalapeño',
    priceCents: 1_299,
    refreshedAt: daysAgo(1),
  });
  await server.addPrice(grocery, {
    itemName: 'Boxed Cheese',
    category: 'frozen',
    sizeLabel: '22 oz',
    priceCents: 499,
  });
  return { pizzeria, grocery };
}

export async function fillInRating(app: App, amount: string) {
  await app.tap('Quality: 5 stars');
  await app.tap('Value: 3 stars');
  await app.tap('Price accuracy: 4 stars');
  await app.tap('Fulfillment: 1 star');
  await app.tap('Pickup');
  await app.fill('Amount paid', amount);
}

export const savedLists = async (app: App) =>
  Object.keys(await app.stored()).filter((key) => /^ratings:[\da-f]{64}$/.test(key));
