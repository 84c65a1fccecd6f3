export * from '@/domain/fit/fields';
