import { mayAccess } from '@pizza/core/accounts/access';
import type { Member } from '@pizza/core/accounts/account-schema';
import type { ReactNode } from 'react';
import { RouteRow } from '../navigation/route-row';
import { useStack } from '../navigation/use-stack';
import { LatestOwnRatings } from '../ratings/own-ratings';
import { Loaded } from '../runtime/loaded';
import { usePreference } from '../runtime/runtime';
import { Button } from '../ui/button';
import { Panel, Row, RuledPanel, Section } from '../ui/layout';
import { ListRow, ToggleRow } from '../ui/list-row';
import { Failure, Notice, Tag } from '../ui/notice';
import { Screen } from '../ui/screen';
import { Heading, Text } from '../ui/text';
import { SUSPENDED } from './gate';
import { useMember, useSignOut } from './use-member';

function Invitation({ hasStarted }: { hasStarted: boolean }): ReactNode {
  const stack = useStack();
  return (
    <Panel>
      <Heading>You’re browsing as a guest</Heading>
      <Text tone="muted">
        Scouts rate places and keep prices honest. Others see only your nickname.
      </Text>
      <Button
        variant="primary"
        label={hasStarted ? 'Finish signing up' : 'Sign in or sign up'}
        onPress={() => stack.navigate('SignIn')}
      />
    </Panel>
  );
}

function Account({ member }: { member: Member }): ReactNode {
  const signOut = useSignOut();
  return (
    <>
      <Row wrap>
        <Heading variant="title">{member.nickname}</Heading>
        <Tag kind="good">{member.isCurator ? 'Curator' : 'Scout'}</Tag>
      </Row>
      {member.isSuspended && <Notice kind="warning">{SUSPENDED}</Notice>}
      {mayAccess(member, 'curator') && (
        <RuledPanel>
          <RouteRow to="Console" icon="shield" iconTone="tomato" />
        </RuledPanel>
      )}
      <LatestOwnRatings />
      <Section title="Account">
        <RuledPanel>
          <RouteRow to="MyChecks" icon="checklist" />
          <RouteRow to="SuggestPlace" icon="add" />
          <RouteRow to="Blocked" icon="block" />
          <RouteRow to="Nickname" icon="edit" title="Change nickname" />
          <RouteRow to="Security" icon="key" />
          <RouteRow to="DeleteAccount" icon="remove" />
          <ListRow
            icon="signOut"
            title="Sign out"
            end={false}
            disabled={signOut.isBusy}
            onPress={signOut.run}
          />
        </RuledPanel>
        <Failure message={signOut.failure} />
      </Section>
    </>
  );
}

export function ProfileScreen(): ReactNode {
  const [hideFlaggedWords, setHideFlaggedWords] = usePreference('hideFlaggedWords');
  const [hidePending, setHidePending] = usePreference('hidePending');
  return (
    <Screen width="form">
      <Loaded query={useMember()}>
        {(member) =>
          member?.nickname ? (
            <Account member={member} />
          ) : (
            <Invitation hasStarted={member !== null} />
          )
        }
      </Loaded>
      <Section title="Content filters">
        <RuledPanel>
          <ToggleRow
            title="Hide flagged words"
            detail="Masks rude words in comments."
            isOn={hideFlaggedWords}
            onChange={setHideFlaggedWords}
          />
          <ToggleRow
            title="Hide pending ratings"
            detail="Those that were reported and await a curator."
            isOn={hidePending}
            onChange={setHidePending}
          />
        </RuledPanel>
      </Section>
      <RuledPanel>
        <RouteRow to="Rules" icon="rules" />
        <RouteRow to="Privacy" icon="shield" />
        <RouteRow to="About" icon="info" title="About and contact" />
      </RuledPanel>
    </Screen>
  );
}
