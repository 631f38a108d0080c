title: دبس وطحينة
aliases: [دبس بطحينة, Dibs w Tahini]
about: غموس الشتاء في الشام، من دبس العنب أو الخروب مع الطحينة.
course: breakfast
serves: 4
minutes: {prep: 5}
picture: dip dark
steps:
- do: نحرّك الطحينة في علبتها حتى تتجانس، ونسكبها في صحن.
  add: [tahini 6 tbsp or sunflower-seed-butter]
- do: نضيف دبس العنب ونحرّك حتى يتداخل اللونان.
  add: [grape-molasses 6 tbsp or carob-molasses]
  skill: [whisk]
- do: نقدّمه مع الخبز.
  add: [pita 2 optional]
