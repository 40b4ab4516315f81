import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Card } from './Card';

/** One titled field of a form. */
export function FieldCard({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Card>
      <AppText role="heading" variant="bodyBold">
        {title}
      </AppText>
      {children}
    </Card>
  );
}
