import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { IconBadge } from '../../../components/IconBadge';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import { storeText } from '../../../locales/stores';
import { joinCaption } from '../../../utils/text';
import type { DuplicateWarning } from '../hooks/useStoreSubmit';
import { isOwnStore } from '../lib/existingShops';

const text = storeText.duplicate;

export function DuplicateSheet({
  shop,
  distanceMeters,
  onConfirm,
  onClose,
}: DuplicateWarning): ReactElement {
  function viewShop(): void {
    onClose();
    router.navigate(
      isOwnStore(shop) ? `/stores/${shop.id}` : `/retailers/${shop.id}`,
    );
  }

  return (
    <Sheet isOpen onClose={onClose} title={text.title} subtitle={text.subtitle}>
      <RowGroup>
        <ListRow
          title={shop.name}
          subtitle={joinCaption(
            text.distance(Math.round(distanceMeters)),
            isOwnStore(shop) ? text.store : text.retailer,
          )}
          leading={<IconBadge icon="storefront-outline" tone="warning" />}
        />
      </RowGroup>
      <ButtonRow>
        <Button label={text.view} variant="secondary" onPress={viewShop} />
        <Button label={text.saveAnyway} onPress={onConfirm} />
      </ButtonRow>
    </Sheet>
  );
}
