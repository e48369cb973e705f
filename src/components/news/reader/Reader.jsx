import { Linking, Share, View } from 'react-native';
import { WebView } from 'react-native-webview';

import { FixedScreen, Header } from '@/components/shell';
import { Icon, IconButton, ProgressBar, RetryCard, Text } from '@/components/ui';
import { hostOf } from '@/domain/news/webLinks';
import { useWebPage } from '@/hooks/news/useWebPage';

import { AskAboutStory } from '../StoryCard';

const PAGE_ERROR = { message: 'Check your connection, or open it in your browser.' };

function Address({ url }) {
  const secure = url.startsWith('https:');
  return (
    <View accessible className="flex-row items-center justify-center gap-1.5">
      <Icon
        name={secure ? 'lock-closed' : 'warning'}
        size={14}
        tone={secure ? 'soft' : 'down'}
        filled
      />
      {!secure && (
        <Text variant="detail" tone="down">
          Not secure
        </Text>
      )}
      {/* A long name loses its start, since its end says who owns the site. */}
      <Text weight="bold" numberOfLines={1} ellipsizeMode="head" className="shrink">
        {hostOf(url)}
      </Text>
    </View>
  );
}

export function Reader({ story }) {
  const { url, progress, canGoBack, goBack, reload, webView } = useWebPage(story.url);

  return (
    <FixedScreen
      wide
      header={
        <Header leading="close" backTo="/news" middle={<Address url={url} />}>
          <IconButton icon="share" label="Share" onPress={() => Share.share({ message: url })} />
        </Header>
      }
      footer={
        <View className="flex-row justify-between">
          <IconButton
            icon="arrow-back"
            label="Previous page"
            disabled={!canGoBack}
            onPress={goBack}
          />
          <IconButton icon="refresh" label="Reload" onPress={reload} />
          <AskAboutStory story={story} />
          <IconButton
            icon="open"
            label="Open in your browser"
            onPress={() => Linking.openURL(url)}
          />
        </View>
      }
    >
      <WebView
        {...webView}
        incognito
        thirdPartyCookiesEnabled={false}
        mediaCapturePermissionGrantType="deny"
        allowsInlineMediaPlayback
        renderError={() => (
          <View className="absolute inset-0 justify-center bg-background p-4">
            <RetryCard what="the story" error={PAGE_ERROR} onRetry={reload} />
          </View>
        )}
      />
      {progress < 1 && (
        <ProgressBar
          label="Loading the story"
          percent={progress * 100}
          className="absolute inset-x-4 -top-1.5"
        />
      )}
    </FixedScreen>
  );
}
