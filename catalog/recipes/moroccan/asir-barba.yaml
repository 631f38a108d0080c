title: عصير الباربا والبرتقال
aliases: [عصير الشمندر المغربي, عصير بنجر بالبرتقال, Moroccan Beet and Orange Juice]
about: عصير أرجواني من موائد الإفطار، يُسلق شمندره فيزول طعمه الترابي.
course: drink
serves: 4
minutes: {prep: 10, cook: 25, wait: 60}
equipment: [خلاط]
picture: cold-drink purple
steps:
- do: نسلق الشمندر في الماء مغطى 25 دقيقة.
  add: [beet 200 g (مقشر ومقطع), water 400 ml]
  timer: 25
  skill: [boil]
  cue: يلين تمامًا.
- do: نبرّده بمائه ساعة.
  wait: 60
- do: نخلطه مع عصير البرتقال والسكر وماء الزهر ثم نصفيه.
  add: [orange-juice 700 ml, sugar 2 tbsp, orange-blossom-water 1 tsp]
  skill: [blend]
