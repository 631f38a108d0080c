title: بسيطلات الخضر
aliases: [ميني بسطيلة بالخضر, Mini Vegetable Bastillas]
about: أقراص فردية من ورقة البسطيلة بحشوة خضر وشعيرية، من مملحات رمضان.
course: side
serves: 6
minutes: {prep: 40, cook: 37, wait: 8}
equipment: [فرن]
picture: pie golden disc
steps:
- do: ننقع شعيرية الأرز في ماء ساخن 8 دقائق، ثم نصفيها ونقصّها.
  add: [rice-vermicelli 60 g, water]
  wait: 8
- do: نشوّح البصل والجزر والملفوف والكوسا في زيت الزيتون مع البهارات والملح 12 دقيقة، ثم نخلطها بالشعيرية وندعها تبرد.
  add: [onion 1 (شرائح), carrot 2 (مبشور), cabbage 200 g (مفروم), zucchini 1 (مبشورة), olive-oil 3 tbsp, ground-ginger 1 tsp, black-pepper 0.5 tsp, salt 1 tsp]
  timer: 12
  skill: [saute]
  cue: تذبل الخضر ويجف ماؤها.
- do: ندهن ورق البريك بالزبدة، ونضع الحشوة وسط كل ورقة ونطوي أطرافها قرصًا نقلبه في صينية.
  add: [brik-pastry 6, butter 50 g or olive-oil (ذائبة)]
  skill: [seal-pastry]
- do: نخبزها في فرن مسخَّن إلى 190 درجة 25 دقيقة.
  timer: 25
  skill: [bake]
  cue: تذهّب وتقرمش.
