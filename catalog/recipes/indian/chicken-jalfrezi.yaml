title: دجاج جالفريزي
aliases: [جلفريزي, Chicken Jalfrezi]
about: شرائح دجاج وفلفل تُقلّب سريعًا في صلصة قليلة، نشأت في البنغال أيام الحكم البريطاني.
course: main
serves: 4
minutes: {prep: 20, cook: 22}
picture: saute orange
steps:
- do: نقلّب الدجاج مع البهارات والملح.
  add: [chicken-breast 600 g (شرائح), cumin 1 tsp, coriander 2 tsp, turmeric 0.5 tsp, kashmiri-chili 1 tsp, salt 1.5 tsp]
- do: نحمّره في الزيت على نار عالية 6 دقائق ونرفعه.
  add: [vegetable-oil 3 tbsp]
  timer: 6
  skill: [brown]
  cue: تصير أطرافه ذهبية.
- do: نشوّح البصل والفلفل الرومي والفلفل الأخضر الحار مع معجون الزنجبيل والثوم 5 دقائق.
  add: [onion 2 (شرائح عريضة), bell-pepper 2 (شرائح), green-chili 3, ginger-garlic-paste 1 tbsp]
  timer: 5
  skill: [saute]
  cue: تلين قليلًا وتحتفظ بقرمشتها.
- do: نضيف الطماطم المصفاة والخل والغارام ماسالا والدجاج، ونطهو دون غطاء 8 دقائق.
  add: [passata 250 g, vinegar 2 tsp, garam-masala 1 tsp]
  timer: 8
  skill: [reduce]
  cue: تكاد الصلصة تجف ولا أثر للون الوردي في الدجاج.
