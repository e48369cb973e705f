import { Fragment } from 'react';

import { Icon, PremiumBadge, Row, RowGroup, SectionTitle, Sheet } from '@/components/ui';
import { widgetLock } from '@/domain/dashboards/locks';
import { useTier } from '@/hooks/useTier';

import { WIDGET_GROUPS } from '../widgets';

const ADD_MARK = <Icon name="add-circle" size={26} filled />;

export function WidgetPicker({ onPick, onClose }) {
  const { limits } = useTier();

  return (
    <Sheet title="Add a widget" onClose={onClose}>
      {Object.entries(WIDGET_GROUPS).map(([group, types]) => (
        <Fragment key={group}>
          <SectionTitle title={group} />
          <RowGroup>
            {types.map((type) => (
              <Row
                key={type.id}
                icon={type.icon}
                title={type.title}
                detail={type.detail}
                trailing={widgetLock(type, 0, limits) ? <PremiumBadge /> : ADD_MARK}
                onPress={() => onPick(type)}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </Sheet>
  );
}
