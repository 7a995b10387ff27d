import { OPENSTREETMAP_CREDIT } from '@pizza/core/places/place';
import { AGING_DAYS, FRESH_DAYS } from '@pizza/core/prices/freshness';
import { CONFIRM_TOTAL, PRICES_MAY_CHANGE } from '@pizza/core/prices/price-entry';
import { APP_NAME } from '@pizza/core/words';
import type { ReactNode } from 'react';
import { useSite } from '../catalog/use-site';
import { OutwardButton } from '../places/link-buttons';
import { Section, Stack } from '../ui/layout';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';

const RULES = [
  'Rate only your own visits, and report only prices that you saw.',
  'Don’t rate a place that you own, work for or compete with.',
  'No abuse, hate, threats, sexual content, spam or anyone’s personal details.',
  'Report what breaks these rules. Curators hide it, and may suspend its author.',
];

const PRIVACY = {
  'Your location':
    'It stays on your device, which works out distances itself. It is never sent to us, and never put in a link that you share.',
  'Your e-mail address':
    'We send a code to the address that you type, and then keep only a keyed hash of it, which recognizes you next time but cannot be read back. Network addresses are hashed too, and kept for at most a day, to slow down guessing.',
  'What you post':
    'Ratings are public, with your nickname and a random id. Reports and price checks are seen only by curators. Blocks are private.',
  'What stays on your device': 'Favorites, memberships, filters and a copy of the prices.',
  'Other companies':
    'There are no ads, trackers or analytics, and we never handle payments. The map’s provider sees which part of the map is loaded, and our mail provider delivers your codes.',
  Deleting:
    'Profile → Delete account removes your account and all that you posted, at once. Backups that the operator keeps are not rewritten.',
};

const ABOUT = {
  [APP_NAME]: `The cheapest pizza near you in Fairfax County, from restaurants, chains and grocery stores. We sell nothing. ${PRICES_MAY_CHANGE} ${CONFIRM_TOTAL}`,
  'How fresh is a price?': `Fresh was checked within ${FRESH_DAYS} days, Aging within ${AGING_DAYS}, and Stale longer ago. Curators check prices against menus, shelves and chains’ sites, and two scouts who confirm one within a week refresh it too.`,
  Credits: `Web maps and some place details ${OPENSTREETMAP_CREDIT}. The county’s outline, towns and ZIP areas are from the US Census Bureau. Chains’ links are from the name-suggestion-index (© its contributors, BSD 3-Clause) and Wikidata (CC0). Icons are by Lucide, and Barlow is by Jeremy Tribby.`,
};

export function CommunityRules(): ReactNode {
  return (
    <Stack gap="sm" role="list">
      {RULES.map((rule, index) => (
        <Text key={rule} role="listitem">{`${index + 1}. ${rule}`}</Text>
      ))}
    </Stack>
  );
}

function Page({
  sections = {},
  children,
}: {
  sections?: Record<string, string>;
  children?: ReactNode;
}): ReactNode {
  const email = useSite()?.contactEmail;
  return (
    <Screen width="form">
      {children}
      {Object.entries(sections).map(([title, text]) => (
        <Section key={title} title={title}>
          <Text>{text}</Text>
        </Section>
      ))}
      {email && (
        <Section title="Contact">
          <OutwardButton icon="mail" label={email} url={`mailto:${email}`} />
        </Section>
      )}
    </Screen>
  );
}

export const AboutScreen = (): ReactNode => <Page sections={ABOUT} />;

export const PrivacyScreen = (): ReactNode => <Page sections={PRIVACY} />;

export const RulesScreen = (): ReactNode => (
  <Page>
    <CommunityRules />
  </Page>
);
