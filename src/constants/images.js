import Bear from '../../assets/animals/bear.svg';
import Cat from '../../assets/animals/cat.svg';
import Fox from '../../assets/animals/fox.svg';
import Frog from '../../assets/animals/frog.svg';
import Lion from '../../assets/animals/lion.svg';
import Owl from '../../assets/animals/owl.svg';
import Panda from '../../assets/animals/panda.svg';
import Rabbit from '../../assets/animals/rabbit.svg';
import Day7 from '../../assets/badges/day7.svg';
import Day14 from '../../assets/badges/day14.svg';
import Day22 from '../../assets/badges/day22.svg';
import Morning from '../../assets/routines/morning.svg';
import Afternoon from '../../assets/routines/afternoon.svg';
import Evening from '../../assets/routines/evening.svg';
import Anytime from '../../assets/routines/anytime.svg';

export const ANIMAL_IMAGES = {
  bear: Bear,
  cat: Cat,
  fox: Fox,
  frog: Frog,
  lion: Lion,
  owl: Owl,
  panda: Panda,
  rabbit: Rabbit,
};

export const BADGE_IMAGES = { 7: Day7, 14: Day14, 22: Day22 };

export const ROUTINE_IMAGES = {
  morning: Morning,
  afternoon: Afternoon,
  evening: Evening,
  anytime: Anytime,
};
