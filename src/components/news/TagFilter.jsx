import { NEWS_TAGS } from '@satlight/core/schemas/market';

import { Chip } from '@/components/ui';
import { toggled } from '@/domain/toggled';

/** A chip for each tag, for the caller to lay out. No tag chosen means all stories. */
export function TagFilter({ tags, onChange }) {
  return (
    <>
      <Chip title="All" selected={tags.length === 0} onPress={() => onChange([])} />
      {NEWS_TAGS.map((tag) => (
        <Chip
          key={tag}
          title={tag}
          selected={tags.includes(tag)}
          onPress={() => onChange(toggled(tags, tag))}
        />
      ))}
    </>
  );
}
