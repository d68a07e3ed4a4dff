import {getGridMetrics, type GridMetrics} from '@/domain/grid/gridMetrics';
import {useFontScale} from '@/hooks/useFontScale';

export function useGridMetrics(): GridMetrics {
  return getGridMetrics(useFontScale());
}
