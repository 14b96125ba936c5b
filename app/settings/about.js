import { Platform, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '../../src/components/common/Banner';
import { Screen } from '../../src/components/common/Screen';
import { Section } from '../../src/components/common/Section';
import { StackHeader } from '../../src/components/common/StackHeader';
import { AppIdentity } from '../../src/components/settings/AppIdentity';
import { useTranslator } from '../../src/hooks/useStores';
import { GUTTER } from '../../src/theme/layout';

export default function AboutScreen() {
  const { getText } = useTranslator();
  const insets = useSafeAreaInsets();
  const isAndroid = Platform.OS === 'android';

  return (
    <Screen>
      <StackHeader title={getText('about.title')} />
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + GUTTER }]}
      >
        <AppIdentity />
        <Section title={getText('about.privacy')}>
          <Topic name="device" icon="phone-portrait-outline" />
          {!isAndroid && <Topic name="sync" icon="cloud-outline" />}
          <Topic name="permissions" icon="key-outline" />
          <Topic name={isAndroid ? 'androidBackups' : 'iosBackups'} icon="download-outline" />
        </Section>
        <Section title={getText('about.credits')}>
          <Topic name="translations" icon="language-outline" />
          <Topic name="design" icon="color-palette-outline" />
        </Section>
      </ScrollView>
    </Screen>
  );
}

function Topic({ name, icon }) {
  const { getText } = useTranslator();
  return (
    <Banner
      tone="accent"
      icon={icon}
      title={getText(`about.topics.${name}.title`)}
      body={getText(`about.topics.${name}.body`)}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 18, paddingHorizontal: GUTTER },
});
