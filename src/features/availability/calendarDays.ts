import type { Holiday, Shop, ShopCalendar, WeeklyHours } from '../../api/generated';
import type { Language } from '../../domain/language';
import { getWeekday, type SeoulDate } from '../../domain/seoulTime';

export function getUsualHours(shop: Shop, date: SeoulDate) {
  return shop.hours[String(getWeekday(date)) as keyof WeeklyHours];
}

export function isClosedOn(shop: Shop, calendar: ShopCalendar, date: SeoulDate): boolean {
  const override = calendar.overrides.find(candidate => candidate.date === date);
  return Boolean(override?.isClosed) || (override?.hours ?? getUsualHours(shop, date)) === null;
}

export function getHolidayName(holiday: Holiday, language: Language): string {
  return language === 'ko' ? holiday.nameKo : holiday.nameEn;
}
