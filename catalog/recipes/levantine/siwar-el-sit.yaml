title: سوار الست
aliases: [أساور الست, بقلاوة سوار, Siwar el Sit]
about: بقلاوة مجعدة على هيئة سوار، يُملأ وسطها بالفستق.
course: sweet
serves: 10
minutes: {prep: 45, cook: 28, wait: 120}
equipment: [فرن, عود رفيع]
picture: layered-pastry golden ring
steps:
- do: ندهن رقاقة فيلو بالسمن، ونلفها على العود ونترك طرفها حرًا.
  add: [filo 350 g, ghee 170 g or vegan-butter]
  skill: [filo]
- do: ندفع اللفافة من الجانبين نحو الوسط حتى تتجعد ونسحب العود، ثم نصلها حلقة يكون الطرف الحر قاعها، ونكرر مع بقية الرقائق.
  skill: [shape-dough]
- do: نرصّها وندهنها بباقي السمن، ونخبزها في فرن مسخَّن إلى 170 درجة 28 دقيقة.
  timer: 28
  skill: [bake]
  cue: تصير ذهبية.
- do: نسقيها بالقطر ونملأ وسطها بالفستق، ونتركها ساعتين.
  add: [sugar-syrup 1.25 cup, pistachio 130 g or pumpkin-seed (مجروش)]
  wait: 120
