title: عصيدة حضرمية بالتمر
aliases: [عصيد حضرمي, عصيدة التمر, Hadrami Date Aseed]
about: عصيدة داكنة من البر ومريس التمر، تُطبخ لأعراس وادي حضرموت.
course: sweet
serves: 8
minutes: {prep: 25, cook: 90, wait: 60}
picture: porridge brown dome
steps:
- do: ننقع التمر في الماء الساخن ساعة، ثم نمرسه ونصفيه.
  add: [date 600 g, water 1.6 l]
  wait: 60
  skill: [soak]
- do: نغلي المريس، وننثر فيه الدقيق والملح ونعصده 15 دقيقة.
  add: [whole-wheat-flour 350 g, salt 0.5 tsp]
  timer: 15
  skill: [beat-porridge]
  cue: تختفي الكتل.
- do: نغطيه على أهدأ نار 75 دقيقة ونعصده كل 10 دقائق كي لا يلتصق، ونزيده ماءً ساخنًا إن يبس.
  timer: 75
  skill: [simmer]
  cue: يغمق لونه ويلمع.
- do: نغرفه ونحفر وسطه لزيت السمسم.
  add: [sesame-oil 5 tbsp or ghee (غير محمص)]
