title: مسخن فلسطيني
aliases: [مسخن, محمر فلسطيني, Musakhan]
about: طبق موسم عصر الزيتون، خبز طابون مشرّب بالزيت الجديد والبصل والسماق وفوقه دجاج محمر.
course: main
labels: [classic, guests]
serves: 4
minutes: {prep: 25, cook: 85}
equipment: [فرن]
picture: topped-bread purple
steps:
- do: ندهن الدجاج بزيت الزيتون والبهارات والملح، ونشويه في فرن مسخَّن إلى 200 درجة 50 دقيقة.
  add: [chicken 1.4 kg (أرباع), olive-oil 2 tbsp, allspice 1 tsp, ground-cardamom 0.5 tsp, salt 1.5 tsp]
  timer: 50
  skill: [roast]
  cue: تبلغ حرارة داخله 74 درجة ويحمرّ جلده.
- do: نفرم البصل ونطهوه في زيت الزيتون مع الملح على نار هادئة 30 دقيقة.
  add: [onion 1 kg, olive-oil 1 cup, salt 1 tsp]
  timer: 30
  skill: [chop, simmer]
  cue: يذبل ويشفّ دون أن يحمرّ.
- do: نخلط السماق بالبصل، ونغمس أطراف الخبز في زيته ثم نوزّع البصل على الأرغفة.
  add: [sumac 4 tbsp, tannour-bread 4 or pita]
  skill: [layer]
- do: نضع الدجاج فوق الأرغفة وننثر الصنوبر، ونعيدها إلى الفرن 5 دقائق.
  add: [pine-nut 40 g optional]
  timer: 5
  skill: [bake]
  cue: تتقرمش أطراف الخبز.
