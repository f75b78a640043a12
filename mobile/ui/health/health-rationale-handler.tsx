import { useEffect } from 'react'
import { Linking } from 'react-native'

import { useStackNavigation } from '@/mobile/ui/root/routes'

/** modules/health-rationale converts Health Connect's privacy policy intent into this URL. */
const PRIVACY_URL = 'freshreps://privacy'

/** Opens the Privacy screen when the user taps the privacy policy link in Health Connect. */
export function HealthRationaleHandler(): null {
  const navigation = useStackNavigation()
  useEffect(() => {
    function handleUrl(url: string | null): void {
      if (url === PRIVACY_URL) navigation.navigate('Privacy')
    }
    async function handleInitialUrl(): Promise<void> {
      handleUrl(await Linking.getInitialURL())
    }

    void handleInitialUrl()
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url))
    return () => subscription.remove()
  }, [navigation])
  return null
}
