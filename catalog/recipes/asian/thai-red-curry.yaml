title: كاري تايلندي أحمر بالروبيان والأناناس
aliases: [ريد كاري, كاري أحمر, Thai Red Curry with Pineapple]
about: تكسر حموضة الأناناس فيه دسم جوز الهند وحرارة الفلفل المجفف.
course: main
serves: 4
minutes: {prep: 15, cook: 15}
picture: curry red
steps:
- do: نقلّب معجون الكاري الأحمر في كريمة جوز الهند على نار متوسطة 4 دقائق.
  add: [red-curry-paste 3 tbsp, coconut-cream 100 ml]
  timer: 4
  cue: يظهر دهن أحمر على الحواف.
- do: نضيف حليب جوز الهند والماء والأناناس وصلصة السمك والسكر وورق الليمون، ونطهو 8 دقائق.
  add: [coconut-milk 350 ml, water 120 ml, pineapple 300 g (قطع صغيرة), fish-sauce 1.5 tbsp or salt 0.75 tsp, sugar 2 tsp, lime-leaf 4]
  timer: 8
  skill: [simmer]
  cue: يلين الأناناس.
- do: نسقط الروبيان والفلفل الأحمر ونكمل 3 دقائق.
  add: [shrimp 450 g (مقشر), red-chili 1]
  timer: 3
  cue: يصير الروبيان معتمًا.
