export * from '@/engine/geometry';
