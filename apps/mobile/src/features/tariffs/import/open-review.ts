import { router } from 'expo-router';
import type { ReviewList } from './import-labels';

export function openReview(list: ReviewList): void {
  router.navigate({ pathname: '/tariffs/import/review', params: { list } });
}
