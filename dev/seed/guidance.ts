export { changeHairProfile as givenHairProfile } from '@/state/guidance/hairProfile';
