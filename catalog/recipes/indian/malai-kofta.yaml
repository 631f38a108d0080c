title: ملاي كفتة
aliases: [مالاي كوفتا, كرات البانير بالكريمة, Malai Kofta]
about: كرات بانير وبطاطس محشوة بالزبيب، لا توضع في صلصتها إلا عند التقديم.
course: main
serves: 4
minutes: {prep: 45, cook: 55}
equipment: [خلاط]
picture: meatballs orange ball
steps:
- do: نسلق البطاطس بقشرها 25 دقيقة، ثم نقشرها ونتركها تبرد.
  group: للكفتة
  add: [potato 300 g]
  timer: 25
  skill: [boil]
  cue: تدخلها السكين بسهولة.
- do: نهرسها مع البانير والنشا والملح، ونشكّل كرات ملساء نحشوها بالزبيب.
  add: [paneer 200 g (مبشور), cornstarch 3 tbsp, salt 0.5 tsp, raisin 30 g]
  skill: [mash, stuff]
- do: نقليها في زيت غزير على 180 درجة 3 دقائق لكل دفعة دون تحريك في البداية.
  add: [vegetable-oil (للقلي)]
  timer: 3
  skill: [deep-fry]
  cue: تصير ذهبية.
- do: نطحن البصل والطماطم والكاجو، ونحمّر الخليط في الزبدة مع معجون الزنجبيل والثوم والبهارات 18 دقيقة.
  group: للصلصة
  add: [onion 2, tomato 3, cashew 50 g or melon-seed, butter 40 g or vegetable-oil, ginger-garlic-paste 1 tbsp, kashmiri-chili 1.5 tsp, garam-masala 1 tsp, ground-cardamom 0.25 tsp]
  timer: 18
  skill: [blend, bhuna]
  cue: ينفصل الدهن عنه.
- do: نضيف الماء والملح والسكر والكريمة ونطهو 6 دقائق، ثم نصب الصلصة حول الكرات.
  add: [water 1.5 cup, salt 1 tsp, sugar 1 tsp, cooking-cream 100 ml]
  timer: 6
  skill: [simmer]
  cue: تصير ملساء ثخينة.
