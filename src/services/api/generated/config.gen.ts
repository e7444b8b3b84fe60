// This file is generated from the OpenAPI file.

import type { AppConfig } from './types.gen';

export const DEFAULT_CONFIG: AppConfig = {
  "user": {
    "minDisplayNameLength": 2,
    "maxDisplayNameLength": 30
  },
  "photo": {
    "maxBytes": 5242880,
    "maxEdgePx": 1600
  },
  "pin": {
    "minTitleLength": 3,
    "maxTitleLength": 80,
    "maxBodyLength": 500,
    "maxCommentLength": 300,
    "postRadiusM": 2000,
    "confirmRadiusM": 500,
    "pulseRadiusM": 3000,
    "duplicateRadiusM": 100,
    "maxPinsPerHour": 10,
    "maxEventLeadDays": 30,
    "clearedVoteCount": 2,
    "hazardRadiusM": 200,
    "maxPinIdsPerRequest": 100
  },
  "pinBaseSpanMs": {
    "traffic": 7200000,
    "flooding": 7200000,
    "alert": 21600000,
    "meetup": 43200000,
    "event": 10800000,
    "deal": 604800000,
    "food": 2592000000,
    "market": 2592000000,
    "property": 2592000000,
    "question": 259200000
  },
  "tile": {
    "minZoom": 8,
    "maxZoom": 18,
    "timeMachineRangeDays": 30,
    "maxMarkersPerTile": 25,
    "clusterGridSize": 6,
    "maxSubscribedTiles": 32
  },
  "place": {
    "pinRadiusM": 150,
    "maxMemoryLength": 500,
    "minNameLength": 2,
    "maxNameLength": 120,
    "addRadiusM": 2000,
    "duplicateRadiusM": 50,
    "maxMarkerCount": 80,
    "maxPlacesPerDay": 20,
    "maxMemoriesPerHour": 20,
    "surpriseRadiusM": 3000,
    "maxSurpriseExcludeCount": 100,
    "maxSearchQueryLength": 100
  },
  "radar": {
    "radiusM": 1000,
    "cellSizeM": 200,
    "minUsersPerCell": 3,
    "minMoodCount": 3,
    "minMood": -2,
    "maxMood": 2,
    "activeMinutes": 15,
    "retentionMinutes": 60,
    "presenceIntervalSeconds": 60
  },
  "exploration": {
    "geohashPrecision": 7,
    "maxAccuracyM": 50,
    "maxCellsPerRequest": 500,
    "maxCellsPerDay": 5000,
    "maxCellCount": 50000,
    "maxBacklogDays": 30
  },
  "world": {
    "minTitleLength": 3,
    "maxTitleLength": 80,
    "maxDescriptionLength": 1000,
    "maxEpilogueLength": 1000,
    "maxWorldsPerCreator": 50,
    "nearbyRadiusM": 20000,
    "minCheckpointCount": 2,
    "maxCheckpointCount": 20,
    "minCheckpointSpacingM": 30,
    "minRadiusM": 20,
    "maxRadiusM": 200,
    "maxAccuracyM": 50,
    "maxCheckpointTitleLength": 80,
    "maxStoryLength": 1500,
    "maxPromptLength": 200,
    "maxHintLength": 200,
    "minOptionCount": 2,
    "maxOptionCount": 6,
    "maxOptionLength": 80,
    "maxAnswerCount": 10,
    "maxShopNameLength": 60,
    "maxOfferLength": 100,
    "maxRewardQuantity": 10000,
    "maxWrongAnswerCount": 5,
    "wrongAnswerCooldownSeconds": 300
  },
  "follow": {
    "minRadiusM": 200,
    "maxRadiusM": 5000,
    "maxLabelLength": 80,
    "maxFollowCount": 20,
    "maxPinCount": 100,
    "notificationIntervalMinutes": 10
  },
  "community": {
    "minNameLength": 3,
    "maxNameLength": 50,
    "maxDescriptionLength": 300,
    "maxCreatedCount": 10,
    "maxMembershipCount": 100,
    "maxListLength": 100
  },
  "xp": {
    "pin": 10,
    "confirmation": 2,
    "checkpoint": 20,
    "world": 100,
    "cell": 1
  },
  "hazardCategories": [
    "traffic",
    "flooding",
    "alert"
  ],
  "scheduledCategories": [
    "event",
    "meetup"
  ],
  "cities": [
    {
      "id": "ho-chi-minh-city",
      "name": "Ho Chi Minh City",
      "nameVi": "TP. Hồ Chí Minh",
      "lat": 10.7755,
      "lng": 106.7005,
      "timeZone": "Asia/Ho_Chi_Minh",
      "utcOffsetMinutes": 420
    },
    {
      "id": "hanoi",
      "name": "Hanoi",
      "nameVi": "Hà Nội",
      "lat": 21.0285,
      "lng": 105.8522,
      "timeZone": "Asia/Ho_Chi_Minh",
      "utcOffsetMinutes": 420
    },
    {
      "id": "da-nang",
      "name": "Da Nang",
      "nameVi": "Đà Nẵng",
      "lat": 16.0611,
      "lng": 108.2233,
      "timeZone": "Asia/Ho_Chi_Minh",
      "utcOffsetMinutes": 420
    }
  ],
  "contactEmail": null
};
