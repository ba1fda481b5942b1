import { useState } from 'react';

import { ERROR_CODE_INPUT_PROPS } from '../../../components/errorCodeInputProps';
import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import { Sheet } from '../../../components/ui/Sheet';
import { TextField } from '../../../components/ui/TextField';
import { normalizeErrorCode, validateErrorCode } from '../../../domain/errorCodes';

interface Props {
  value: string | undefined;
  onChange: (errorCode: string | undefined) => void;
}

export function ErrorCodeFilterChip({ value, onChange }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const [typedCode, setTypedCode] = useState('');
  const error = typedCode ? validateErrorCode(typedCode) : undefined;

  function openSheet() {
    setTypedCode(value ?? '');
    setIsOpen(true);
  }

  function applyCode(code: string | undefined) {
    onChange(code);
    setIsOpen(false);
  }

  function submitTypedCode() {
    if (!error) {
      applyCode(typedCode || undefined);
    }
  }

  return (
    <>
      <Chip
        dropdown
        label={value ?? 'Code'}
        accessibilityLabel={value ? `Code: ${value}` : 'Code'}
        selected={value !== undefined}
        onPress={openSheet}
      />
      <Sheet
        visible={isOpen}
        title="Filter by code"
        onClose={() => setIsOpen(false)}
        footer={
          <>
            <Button label="Show results" onPress={submitTypedCode} />
            {value && (
              <Button variant="secondary" label="Any code" onPress={() => applyCode(undefined)} />
            )}
          </>
        }
      >
        <TextField
          autoFocus
          label="Error code"
          hint="Enter the whole code, such as E-104."
          error={error}
          value={typedCode}
          onChangeText={text => setTypedCode(normalizeErrorCode(text.trim()))}
          onSubmitEditing={submitTypedCode}
          {...ERROR_CODE_INPUT_PROPS}
        />
      </Sheet>
    </>
  );
}
