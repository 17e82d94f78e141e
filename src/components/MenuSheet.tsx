import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Sheet } from './Sheet';

interface MenuSheetProps {
  /** Read by screen readers. */
  label: string;
}

/** A sheet of choices above a Cancel button. */
export function MenuSheet({ label, children }: PropsWithChildren<MenuSheetProps>): ReactElement {
  const navigation = useNavigation();
  return (
    <Sheet
      label={label}
      footer={
        <ButtonRow>
          <Button variant="secondary" label="Cancel" onPress={() => navigation.goBack()} />
        </ButtonRow>
      }
    >
      {children}
    </Sheet>
  );
}
