import { Saira_400Regular } from '@expo-google-fonts/saira/400Regular'
import { Saira_600SemiBold } from '@expo-google-fonts/saira/600SemiBold'
import { SairaCondensed_700Bold } from '@expo-google-fonts/saira-condensed/700Bold'
import { loadAsync } from 'expo-font'

export function loadFonts(): Promise<void> {
  return loadAsync({ Saira_400Regular, Saira_600SemiBold, SairaCondensed_700Bold })
}
