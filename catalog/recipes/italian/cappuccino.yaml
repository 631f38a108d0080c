title: كابتشينو
aliases: [كابوتشينو, قهوة بالرغوة, Cappuccino]
about: قهوة الصباح في إيطاليا، سُميت بلون أردية الرهبان الكبوشيين.
course: drink
serves: 2
minutes: {prep: 5, cook: 3}
equipment: [خفاقة حليب]
picture: hot-drink brown
steps:
- do: نسخن الحليب على نار هادئة 3 دقائق دون أن يغلي.
  add: [milk 240 ml or soy-milk or oat-milk]
  timer: 3
  cue: يبلغ نحو 65 درجة ويظهر بخار خفيف.
- do: نخفقه حتى يزيد نصف حجمه، وننقر الإبريق لتزول الفقاعات الكبيرة.
  skill: [whisk]
- do: نوزع الإسبريسو في فناجين دافئة، ونصب الحليب برغوته ونرش الكاكاو.
  add: [espresso 60 ml, cocoa pinch optional]
