import {AccessibilityInfo, type ViewProps} from 'react-native';

import {type AssetList, getAssetAt} from '@/domain/assetList';
import {useLocale} from '@/hooks/useLocale';
import {formatAssetLabel} from '@/utils/assetLabels';

export type PageActionProps = Pick<
  ViewProps,
  'accessibilityActions' | 'onAccessibilityAction'
>;

/** An action without a handler is not offered. */
type HandlersByLabel = Record<string, (() => void) | undefined>;

/** A screen reader's equivalents of the pager's gestures. */
export function usePageActions(
  assets: AssetList,
  assetIndex: number,
  onIndexChange: (assetIndex: number) => void,
  otherHandlers: HandlersByLabel,
): PageActionProps {
  const locale = useLocale();

  function showPage(index: number): void {
    onIndexChange(index);
    AccessibilityInfo.announceForAccessibility(
      formatAssetLabel(getAssetAt(assets, index), locale),
    );
  }

  const hasNext = assetIndex < assets.length - 1;
  const handlers: HandlersByLabel = {
    Next: hasNext ? () => showPage(assetIndex + 1) : undefined,
    Previous: assetIndex > 0 ? () => showPage(assetIndex - 1) : undefined,
    ...otherHandlers,
  };

  return {
    accessibilityActions: Object.keys(handlers)
      .filter(label => handlers[label] !== undefined)
      .map(label => ({name: label, label})),
    onAccessibilityAction: event => handlers[event.nativeEvent.actionName]?.(),
  };
}
