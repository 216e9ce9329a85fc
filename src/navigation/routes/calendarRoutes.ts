import { CalendarScreen } from '@/screens/CalendarScreen';

export const calendarRoutes = { Calendar: CalendarScreen };
