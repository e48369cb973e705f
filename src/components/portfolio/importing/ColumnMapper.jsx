import { useState } from 'react';

import { Screen } from '@/components/shell';
import { Badge, Banner, Button, Row, RowGroup, Text } from '@/components/ui';
import { missingFrom, ROLE_TITLES, withRole } from '@/domain/csv/mapping';

import { OptionSheet } from '../OptionSheet';

const ROLES = Object.entries(ROLE_TITLES).map(([value, title]) => ({ value, title }));
const NEEDS = { date: 'the date', amount: 'the amount', price: 'the price or the total' };

/** Shows each of a file's columns with its first values and what it is read as, for the user to correct. */
export function ColumnMapper({ header, mapping, onDone, onOtherFile }) {
  const [roles, setRoles] = useState(mapping.roles);
  const [editing, setEditing] = useState(null);
  const missing = missingFrom(roles);
  const titleAt = (index) => mapping.columns[index].title || `Column ${index + 1}`;
  const assumed = [
    roles === mapping.roles && mapping.doubt,
    !roles.some((role) => ['asset', 'sentAsset'].includes(role)) &&
      'With no coin column, every row is read as bitcoin.',
    !roles.some((role) => ['kind', 'sent'].includes(role)) &&
      'With no type column, every row is read as a buy, unless its amount is negative.',
    !roles.includes('fee') && 'With no fee column, no fees are counted.',
  ].filter(Boolean);

  return (
    <Screen
      header={header}
      notices={
        missing.length > 0 && (
          <Banner
            icon="alert-circle"
            message={`Choose a column for ${missing.map((need) => NEEDS[need]).join(', and for ')}.`}
          />
        )
      }
      footer={
        <Button title="Continue" disabled={missing.length > 0} onPress={() => onDone(roles)} />
      }
    >
      <Text variant="title" role="heading" aria-level={2}>
        Check the columns
      </Text>
      <Text tone="soft">
        Tap any that is read wrongly. Satlight will remember them for files like this one.
      </Text>
      <RowGroup>
        {mapping.columns.map(
          ({ samples }, index) =>
            samples.length > 0 && (
              <Row
                key={index}
                title={titleAt(index)}
                detail={samples.map((sample) => sample.slice(0, 24)).join(' · ')}
                trailing={
                  <Badge
                    title={ROLE_TITLES[roles[index]].split(',')[0]}
                    tone={roles[index] === 'unused' ? 'soft' : 'up'}
                    size="regular"
                    style={{ maxWidth: '50%' }}
                  />
                }
                onPress={() => setEditing(index)}
              />
            ),
        )}
      </RowGroup>
      {assumed.length > 0 && <Banner icon="information-circle" message={assumed.join(' ')} />}
      <Button title="Choose another file" variant="link" onPress={onOtherFile} />
      {editing !== null && (
        <OptionSheet
          title={`What is in ${titleAt(editing)}?`}
          options={ROLES}
          value={roles[editing]}
          onChange={(role) => setRoles(withRole(roles, editing, role))}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}
