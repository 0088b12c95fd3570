/** The entry point of a development build on a phone. */
import '@/theme/configureTheme';
import '@/platform/installRandomValues';
import { createNativeServices } from '@/platform/nativeServices';
import { registerApp } from '@/registerApp';

registerApp(createNativeServices());
