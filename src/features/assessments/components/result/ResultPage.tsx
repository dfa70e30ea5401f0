import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/Button';
import { Page, type PageProps } from '@/components/Page';
import { Row } from '@/components/Stack';
import { useSize } from '@/lib/layout';

/** A result's frame. Its buttons, the main one last, are docked, or stand in the header on a desktop. */
export function ResultPage({ buttons, actions, ...page }: PageProps & { buttons: ButtonProps[] }): ReactNode {
  const isDesktop = useSize() === 'desktop';
  const row = buttons.length > 0 && (
    <Row wrap gap="sm">
      {buttons.map((button) => (
        <Button
          key={button.label}
          {...button}
          fill={!isDesktop}
          icon={isDesktop ? button.icon : undefined}
          variant={button === buttons.at(-1) ? 'primary' : 'outline'}
        />
      ))}
    </Row>
  );
  return (
    <Page
      {...page}
      back
      footer={!isDesktop && row}
      actions={
        <>
          {isDesktop && row}
          {actions}
        </>
      }
    />
  );
}
