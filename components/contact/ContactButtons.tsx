import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { type MenuItem, useMenu } from '@/components/ui/Menu';
import { useContactActions } from '@/hooks/contact/useContactActions';
import type { MessageTemplate } from '@/lib/links/message-templates';

interface ContactButtonsProps {
  phone: string;
  /** Omitted for a contact without a location, which hides Directions. */
  address?: string;
  /** Prefilled texts that Text offers beside a blank one. */
  messages?: MessageTemplate[];
}

const BUTTON_PROPS = { variant: 'secondary', size: 'small', className: 'grow px-1' } as const;

export function ContactButtons({ phone, address, messages = [] }: ContactButtonsProps) {
  const { checkPhone, startCall, composeText, openDirections } = useContactActions();
  const showMenu = useMenu();

  function chooseMessage() {
    if (messages.length === 0) return composeText(phone);
    if (!checkPhone(phone)) return;
    const items = [...messages, { label: 'Blank message', body: '' }].map(
      ({ label, body }): MenuItem => ({
        label,
        detail: body,
        icon: body ? 'message-square' : 'edit-3',
        onPress: () => composeText(phone, body),
      }),
    );
    showMenu('Send a text', items);
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button {...BUTTON_PROPS} label="Call" icon="phone" onPress={() => startCall(phone)} />
      <Button {...BUTTON_PROPS} label="Text" icon="message-square" onPress={chooseMessage} />
      {address !== undefined && (
        <Button
          {...BUTTON_PROPS}
          label="Directions"
          icon="navigation"
          onPress={() => openDirections(address)}
        />
      )}
    </View>
  );
}
