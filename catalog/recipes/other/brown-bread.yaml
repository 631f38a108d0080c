title: خبز أسمر
aliases: [عيش أسمر, توست أسمر, خبز القمح الكامل, توست بر, Whole Wheat Bread]
about: رغيف قالب من القمح الكامل وحده، يُقطّع شرائح للفطور والسندويشات.
course: bread
serves: 8
minutes: {prep: 20, cook: 40, wait: 200}
equipment: [فرن, قالب مستطيل طوله 23 سم]
picture: loaf brown
steps:
- do: نخلط الدقيق والخميرة بالماء والعسل، ونغطي الخليط 20 دقيقة ليتشرب.
  add: [whole-wheat-flour 500 g, yeast 2 tsp, water 370 ml (فاتر), honey 1.5 tbsp or date-molasses]
  wait: 20
- do: نضيف الملح والزيت ونعجن 10 دقائق بيدين مبللتين.
  add: [salt 1.5 tsp, olive-oil 2 tbsp]
  wait: 10
  skill: [knead]
  cue: العجينة مرنة ودبقة قليلًا.
- do: نغطيها في مكان دافئ 75 دقيقة.
  wait: 75
  skill: [proof]
  cue: يتضاعف حجمها.
- do: نبسطها مستطيلًا ونلفها بإحكام، ونضعها في القالب المدهون بالزيت وطرفها إلى أسفل، ثم نغطيها 45 دقيقة.
  add: [olive-oil 1 tsp (للقالب)]
  wait: 45
  skill: [shape-dough]
  cue: تعلو حافة القالب بقدر إصبع.
- do: نخبزها في فرن مسخّن على 190 درجة 40 دقيقة.
  timer: 40
  skill: [bake]
  cue: يُسمع صوت أجوف عند النقر على قاع الرغيف.
- do: نخرج الرغيف من قالبه ونبرّده على شبك ساعة قبل تقطيعه.
  wait: 60
