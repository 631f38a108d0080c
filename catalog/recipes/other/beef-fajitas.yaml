title: فاهيتا اللحم
aliases: [فاهيتا لحم, فاهيتا لحمة, فاهيتا ستيك, فاجيتا لحم, بيف فاهيتا, Beef Fajitas]
about: ستيك متبّل يُحمَّر قطعة واحدة ثم يُشرَّح، فيبقى طريًا بين الفلفل والبصل.
course: main
serves: 4
minutes: {prep: 20, cook: 17, wait: 65}
equipment: [مقلاة ثقيلة]
picture: wrap brown
steps:
- do: ندعك اللحم بالزيت وعصير الليمون والثوم والكمون والبابريكا والشطة والملح، ونغطيه في الثلاجة ساعة.
  add: [beef-steak 600 g (شرائح كاملة بسمك الإصبع), vegetable-oil 2 tbsp, lime-juice 3 tbsp or lemon-juice, garlic 3 (مهروس), cumin 2 tsp, smoked-paprika 1.5 tsp, chili-powder 0.5 tsp optional, salt 1 tsp]
  wait: 60
  skill: [marinate]
- do: ننشّف سطحه، ونحمّي الزيت في المقلاة على نار عالية، ونحمّره دون ازدحام 3 دقائق لكل وجه.
  add: [vegetable-oil 1 tbsp]
  timer: 3
  skill: [sear]
  cue: تتكون قشرة بنية ويبلغ وسطه 63 درجة على الأقل.
- do: ننقله إلى لوح نظيف ليرتاح 5 دقائق.
  wait: 5
- do: في المقلاة نفسها نقلّب البصل والفلفل الرومي مع الزيت والملح على نار عالية 6 دقائق.
  add: [onion 2 (أجنحة), bell-pepper 3 (شرائح ملونة), vegetable-oil 1 tbsp, salt 0.25 tsp]
  timer: 6
  skill: [saute]
  cue: تسمرّ حوافهما ولا يذبلان تمامًا.
- do: نشرّح اللحم رقيقًا بعكس اتجاه أليافه، ونخلطه مع عصارته بالخضار بعيدًا عن النار.
- do: ندفئ التورتيلا في مقلاة جافة، ونحشوها ونضيف الأفوكادو والكريمة الحامضة.
  add: [tortilla 8 or corn-tortilla, avocado 1 optional (شرائح), sour-cream 100 g optional]
