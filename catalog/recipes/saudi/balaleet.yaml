title: بلاليط
aliases: [بلاليط بالبيض, Balaleet]
about: شعيرية محلاة بالزعفران وفوقها قرص بيض مالح، فطور صباح العيد في الخليج.
course: breakfast
labels: [classic]
serves: 4
minutes: {prep: 10, cook: 20}
picture: noodles yellow threads
steps:
- do: نحمّص نصف الشعيرية في الزيت على نار متوسطة 3 دقائق.
  add: [vermicelli 300 g, vegetable-oil 1 tbsp]
  timer: 3
  skill: [toast]
  cue: تصير ذهبية.
- do: نضيف باقيها وماء مغليًا يغمرها، ونسلقها 3 دقائق ثم نصفيها.
  add: [water]
  timer: 3
  skill: [boil-pasta]
  cue: تلين وتبقى متماسكة.
- do: نعيدها إلى القدر مع السمن والسكر والهيل والزعفران وماء الورد، ونغطيها على أهدأ نار 10 دقائق.
  add: [ghee 3 tbsp or vegetable-oil, sugar 100 g, ground-cardamom 1 tsp, saffron pinch, rose-water 2 tbsp]
  timer: 10
  skill: [simmer]
  cue: يذوب السكر وتتفلفل.
- do: نخفق البيض بالملح ونقليه قرصًا في الزيت 4 دقائق، ونضعه فوقها.
  add: [egg 4 optional, salt 0.25 tsp, vegetable-oil 1 tbsp]
  timer: 4
  skill: [pan-fry]
  cue: يتماسك البيض تمامًا.
