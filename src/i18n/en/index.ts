import { account } from './account';
import { auth } from './auth';
import { categories, common, tabs, units } from './common';
import { communities } from './communities';
import { drafts } from './drafts';
import { errors } from './errors';
import { exploration } from './exploration';
import { follows } from './follows';
import { hazards } from './hazards';
import { location } from './location';
import { heatmap, map, pulse, timeMachine } from './map';
import { moderation } from './moderation';
import { myData } from './myData';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { photos } from './photos';
import { pins } from './pins';
import { places } from './places';
import { posting } from './posting';
import { privateZones } from './privateZones';
import { radar } from './radar';
import { reports } from './reports';
import { search } from './search';
import { settings } from './settings';
import { studio } from './studio';
import { surprise } from './surprise';
import { wallet } from './wallet';
import { worlds } from './worlds';

export const en = {
  account,
  auth,
  categories,
  common,
  communities,
  drafts,
  errors,
  exploration,
  follows,
  hazards,
  heatmap,
  location,
  map,
  moderation,
  myData,
  notifications,
  onboarding,
  photos,
  pins,
  places,
  posting,
  privateZones,
  pulse,
  radar,
  reports,
  search,
  settings,
  studio,
  surprise,
  tabs,
  timeMachine,
  units,
  wallet,
  worlds,
};
