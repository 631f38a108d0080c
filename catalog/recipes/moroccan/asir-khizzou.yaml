title: عصير خيزو والبرتقال
aliases: [عصير الجزر المغربي, عصير جزر, Moroccan Carrot and Orange Juice]
about: يُسلق جزره قبل خلطه فيخرج العصير ناعمًا بلا عصّارة.
course: drink
serves: 5
minutes: {prep: 10, cook: 20, wait: 60}
equipment: [خلاط]
picture: cold-drink orange
steps:
- do: نسلق الجزر في الماء مع السكر 20 دقيقة.
  add: [carrot 400 g (حلقات), water 700 ml, sugar 3 tbsp]
  timer: 20
  skill: [boil]
  cue: يلين تمامًا.
- do: نبرّده بمائه ساعة.
  wait: 60
- do: نخلطه مع عصير البرتقال وعصير الليمون حتى ينعم.
  add: [orange-juice 500 ml, lemon-juice 2 tbsp]
  skill: [blend]
