title: صدور دجاج مشوية
aliases: [صدر دجاج مشوي, صدور فراخ مشوية, ستيك دجاج, دجاج مشوي بالمقلاة, Grilled Chicken Breast]
about: شرائح متساوية السماكة تُشوى في المقلاة سريعًا فلا تجف.
course: main
labels: [classic]
serves: 4
minutes: {prep: 10, cook: 20, wait: 25}
picture: grill golden
steps:
- do: نشق كل صدر أفقيًا إلى شريحتين، ونرقّق الطرف السميك حتى تتساوى سماكة الشريحة عند نحو 1.5 سم.
  add: [chicken-breast 650 g]
- do: نقلّب الشرائح مع الزيت وعصير الليمون والثوم المجفف والبابريكا والأوريغانو والملح، ونتركها في الثلاجة 20 دقيقة. نغسل أيدينا واللوح والسكين بالصابون.
  add: [olive-oil 2 tbsp, lemon-juice 1.5 tbsp, garlic-powder 1 tsp, paprika 1 tsp, oregano 1 tsp, salt 1 tsp]
  wait: 20
  skill: [marinate]
- do: نسخّن مقلاة ثقيلة على نار فوق المتوسطة، ونشوي الشرائح على دفعات دون تزاحم 5 دقائق لكل وجه.
  timer: 5
  skill: [pan-fry]
  cue: تتحمر ويبلغ وسطها 74 درجة، ولا أثر للون الوردي فيه.
- do: ننقلها إلى طبق نظيف، ونتركها 5 دقائق قبل التقطيع لتحتفظ بعصارتها.
  wait: 5
