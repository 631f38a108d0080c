title: دجاج ماليزي أحمر
aliases: [أيام ماساك ميراه, Ayam Masak Merah]
about: دجاج الأعراس الملايوية، يُقلى بالكركم ثم يُطهى في طماطم حارة حلوة.
course: main
serves: 4
minutes: {prep: 20, cook: 42}
equipment: [خلاط]
picture: curry red
steps:
- do: ندعك الدجاج بالكركم والملح ونقليه في الزيت 6 دقائق لكل وجه ونرفعه.
  add: [chicken-pieces 1 kg, turmeric 1 tsp, salt 1.5 tsp, vegetable-oil 5 tbsp]
  timer: 6
  skill: [pan-fry]
  cue: يصير ذهبيًا.
- do: نطحن البصل والثوم والزنجبيل والفلفل الأحمر، ونشوّحها في زيته مع البهارات وعشبة الليمون 10 دقائق.
  add: [onion 2, garlic 4, ginger 20 g, red-chili 5, cinnamon-stick 1, star-anise 2, lemongrass 1]
  timer: 10
  skill: [blend, saute]
  cue: يجف ماؤها.
- do: نضيف الطماطم المصفاة والسكر والماء والدجاج، ونطهو بغطاء موارب على نار هادئة 20 دقيقة.
  add: [passata 250 g, sugar 1.5 tbsp, water 150 ml]
  timer: 20
  skill: [simmer]
  cue: تثخن الصلصة والدجاج ناضج من الداخل.
