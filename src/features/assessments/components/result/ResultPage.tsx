import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '@/components/Button';
import { Page, type PageProps } from '@/components/Page';
import { Row } from '@/components/Stack';
import { useSize } from '@/lib/layout';

const DOUBLE_TAP_MS = 350;

/** A result's frame. Its buttons, the main one last, are docked, or stand in the header on a desktop. */
export function ResultPage({ buttons, actions, ...page }: PageProps & { buttons: ButtonProps[] }): ReactNode {
  const isDesktop = useSize() === 'desktop';
  // The main button appears where Complete was, and the second half of a double tap must not press it.
  const [arriving, setArriving] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setArriving(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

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
      {arriving && <View style={StyleSheet.absoluteFill} />}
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
