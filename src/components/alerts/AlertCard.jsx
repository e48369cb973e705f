import { describeAlert, describeRepeat } from '@satlight/core/alerts';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, Card, FieldError, Row, RowGroup } from '@/components/ui';
import { useAlerts, useSaveAlert } from '@/hooks/alerts/useAlerts';
import { format } from '@/utils/format';
import { haptics } from '@/utils/haptics';
import { newId } from '@/utils/newId';

import { proposeAlert } from './kinds';

/** A whole alert for the user to confirm. Nothing is set until they do. */
export function AlertCard({ alert }) {
  const isSet = useAlerts().isSet(alert);
  const [id, setId] = useState(newId);
  const { save, saving, error } = useSaveAlert(() => {
    haptics.success();
    setId(newId());
  });

  return (
    <Card flush className="gap-1 px-4 pb-4 pt-1">
      <Row
        icon={isSet ? 'checkmark-circle' : 'notifications'}
        tone={isSet ? 'up' : 'brand'}
        title={describeAlert(alert, format)}
        detail={`${isSet ? 'Alert set' : 'Not set yet'} · ${describeRepeat(alert)}`}
      />
      <FieldError message={!isSet && error} />
      {isSet ? (
        <Button
          title="See your alerts"
          variant="quiet"
          size="small"
          onPress={() => router.navigate('/alerts')}
        />
      ) : (
        <View className="flex-row flex-wrap gap-2">
          <Button
            title="Set alert"
            size="small"
            className="grow"
            loading={saving}
            onPress={() => save({ ...alert, id })}
          />
          <Button
            title="Change"
            variant="quiet"
            size="small"
            className="grow"
            onPress={() => proposeAlert(alert)}
          />
        </View>
      )}
    </Card>
  );
}

/** A row that opens the form, with `proposal` filled in. */
export function AlertLink({ proposal, ...row }) {
  return (
    <RowGroup>
      <Row icon="notifications" {...row} onPress={() => proposeAlert(proposal)} />
    </RowGroup>
  );
}
