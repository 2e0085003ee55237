import { phoneServices } from '@/lib/services/phoneServices';
import { startApp } from '@/startApp';

startApp(phoneServices);
