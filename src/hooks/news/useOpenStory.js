import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useCallback } from 'react';
import { Linking, Platform } from 'react-native';
import { useDispatch } from 'react-redux';

import { isWebLink } from '@/domain/news/webLinks';
import { storyRead } from '@/store/slices/news';

import { resourceQuery } from '../useResource';
import { storyRequest } from './useNews';

/** Returns `openStory({ id, title, source, url })`: the reader on a phone, a new tab on the web. */
export function useOpenStory() {
  const dispatch = useDispatch();
  const queryClient = useQueryClient();

  return useCallback(
    (story) => {
      if (!isWebLink(story.url)) return;
      dispatch(storyRead(story.id));
      if (Platform.OS === 'web') {
        Linking.openURL(story.url);
      } else {
        // The route carries only an id, so a deep link cannot choose the page that the reader shows.
        queryClient.setQueryData(resourceQuery(...storyRequest(story.id)).queryKey, story);
        router.navigate({ pathname: '/news/[id]', params: { id: story.id } });
      }
    },
    [dispatch, queryClient],
  );
}
