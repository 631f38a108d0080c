title: أفيال
aliases: [خضار كيرلا بجوز الهند, Avial]
about: أصابع خضار في جوز الهند والزبادي، لا تكتمل مائدة عيد أونام بدونها.
course: side
serves: 5
minutes: {prep: 25, cook: 22}
equipment: [خلاط]
picture: vegetables cream finger
steps:
- do: نقطع الجزر وموز الطبخ والقرع الأخضر والفاصوليا والمورينجا أصابع متساوية.
  add: [carrot 2, plantain 1 (أخضر), bottle-gourd 250 g, green-bean 120 g, drumstick-pod 100 g optional]
  skill: [chop]
- do: نطهوها مع الكركم والملح والماء، مغطاة على نار متوسطة هادئة 15 دقيقة.
  add: [turmeric 0.5 tsp, salt 1.5 tsp, water 1 cup]
  timer: 15
  skill: [simmer]
  cue: تلين دون أن تتكسر.
- do: نجرش جوز الهند مع الفلفل الأخضر والكمون، ونضيفه ونطهو 5 دقائق.
  add: [coconut 130 g (مبشور), green-chili 3, cumin-seed 1 tsp]
  timer: 5
  skill: [blend]
  cue: يتشرب الخليط الماء.
- do: نطفئ النار، ونقلّب الزبادي وزيت جوز الهند وورق الكاري.
  add: [yogurt 150 g or coconut-yogurt, coconut-oil 2 tbsp, curry-leaf 12]
