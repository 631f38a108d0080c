title: ديملاما
aliases: [دملمة, طبقات اللحم والخضار الأوزبكية, Dimlama]
about: طبقات لحم وخضار تنضج في عصارتها تحت غطاء من ورق الملفوف.
course: main
serves: 6
minutes: {prep: 25, cook: 118}
equipment: [قدر ثقيل]
picture: stew orange
steps:
- do: نحمّر لحم الغنم في الزيت 8 دقائق ونتبله بنصف الملح والكمون.
  add: [lamb 750 g (قطع), vegetable-oil 3 tbsp, salt 3 tsp, cumin-seed 2 tsp]
  timer: 8
  skill: [brown]
  cue: يتحمر سطحه.
- do: نرص فوقه البصل فالطماطم فالجزر فالفلفل الرومي والثوم فالبطاطس، ونرش باقي الملح والكمون، ونغطيها بالملفوف.
  add: [onion 3 (حلقات), tomato 4 (شرائح), carrot 2 (دوائر سميكة), bell-pepper 2 (شرائح عريضة), garlic 8, potato 4 (أنصاف مقشرة), cabbage 450 g (قطع كبيرة مع أوراق كاملة للوجه)]
  skill: [layer]
- do: نصب الماء من جانب القدر، ونحكم الغطاء ونطهوها على نار هادئة جدًا 110 دقائق دون تقليب.
  add: [water 120 ml]
  timer: 110
  skill: [stew]
  cue: يطرى اللحم في مرق الخضار.
