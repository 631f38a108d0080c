title: قهوة فيتنامية مثلجة
aliases: [قهوة بالحليب المكثف, Vietnamese Iced Coffee]
about: بن روبوستا يُقطّر ببطء على الحليب المكثف من مصفاة معدنية صغيرة.
course: drink
serves: 1
minutes: {prep: 4, wait: 5}
equipment: [مصفاة تقطير]
picture: cold-drink brown
steps:
- do: نضع الحليب المكثف في كوب، وفوقه المصفاة وفيها البن.
  add: [condensed-milk 2 tbsp or condensed-coconut-milk, coffee 20 g (داكن بلا هيل)]
- do: نبلل البن بقليل من الماء المغلي، ثم نصب الباقي ونتركه يقطر 5 دقائق.
  add: [water 110 ml]
  wait: 5
- do: نحرّك جيدًا ونصبها على الثلج.
  add: [ice 6]
