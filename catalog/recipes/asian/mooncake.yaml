title: كعك القمر
aliases: [مون كيك, كعكة القمر الصينية, Mooncake]
about: كعك منقوش يتهاداه الصينيون في عيد منتصف الخريف، وتلين قشرته بعد يوم من خبزه.
course: sweet
serves: 12
minutes: {prep: 50, cook: 20, wait: 60}
equipment: [فرن, قالب نقش]
picture: biscuits brown disc
steps:
- do: نمزج الشراب الذهبي والزيت والبيكربونات المذابة في الماء، ونجمعها بالدقيق ونغطيها ساعة.
  add: [golden-syrup 105 g, vegetable-oil 40 ml, baking-soda 0.125 tsp, water 1 tsp, flour 160 g]
  wait: 60
- do: نكوّر معجون الفاصوليا الحمراء بحجم الجوزة، ونغلف كل كرة بطبقة رقيقة من العجين.
  add: [red-bean-paste 360 g (متماسك)]
  skill: [stuff]
- do: نعفّر الكرات بالدقيق ونضغطها في القالب ونخرجها على صينية.
  add: [flour 1 tbsp]
  skill: [mould-pastry]
- do: نخبزها في فرن محمّى على 190 درجة 6 دقائق.
  timer: 6
  skill: [bake]
  cue: يثبت النقش.
- do: نخرجها حتى تفتر، ثم ندهنها خفيفًا بصفار البيض ونكمل على 170 درجة 14 دقيقة.
  add: [egg-yolk 1 optional]
  timer: 14
  cue: تصير بنية ذهبية.
