import { Appear, Card, Row, RowGroup } from '@/components/ui';

import { Medal, MedalTitle } from '../course/Medal';

/** What comes before or after a test: a medal with a title, then `facts`, each a Row's props. */
export function Briefing({ icon, eyebrow, title, facts }) {
  return (
    <>
      <Card variant="feature" className="items-center gap-1">
        <Medal icon={icon} />
        <MedalTitle eyebrow={eyebrow} title={title} />
      </Card>
      <Appear order={1}>
        <RowGroup>
          {facts.filter(Boolean).map((fact) => (
            <Row key={fact.title} {...fact} />
          ))}
        </RowGroup>
      </Appear>
    </>
  );
}
