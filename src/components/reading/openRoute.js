import { router } from 'expo-router';

import { openTab } from '@/utils/navigation';

export const openRoute = ({ href, isTab }) => (isTab ? openTab(href) : router.navigate(href));
