import { useState, type ReactElement } from 'react';
import { Button, type ButtonProps } from './Button.tsx';

interface SheetButtonProps extends Omit<ButtonProps, 'onPress'> {
  renderSheet(close: () => void): ReactElement;
}

export function SheetButton({ renderSheet, ...button }: SheetButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button {...button} onPress={() => setIsOpen(true)} />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}
