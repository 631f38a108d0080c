title: كازان ديبي
aliases: [قازان ديبي, كازانديبي, Kazandibi]
about: مهلبية مطاطة يُكرمل قاعها عمدًا، ومعنى اسمها قاع القدر.
course: sweet
serves: 8
minutes: {prep: 15, cook: 30, wait: 300}
equipment: [صينية معدنية تتحمل النار]
picture: pudding brown
steps:
- do: نخفق الحليب والسكر والنشا ودقيق الأرز، ونحرّكها على نار متوسطة 15 دقيقة ثم نضيف الفانيليا.
  add: [milk 1 l, sugar 170 g, cornstarch 55 g, rice-flour 55 g, vanilla 1 tsp]
  timer: 15
  cue: تثخن جدًا وتمط.
- do: ندهن الصينية بالزبدة ونرشها بالسكر البودرة، ونمد فيها طبقة رقيقة من الخليط.
  add: [butter 20 g, powdered-sugar 4 tbsp]
- do: نضعها على نار متوسطة ونديرها بقفاز 12 دقيقة.
  timer: 12
  skill: [caramel]
  cue: يصير القاع كله بنيًا كستنائيًا.
- do: نصب باقي الخليط ونبرّدها 5 ساعات.
  wait: 300
- do: نقطعها مستطيلات ونكشطها ونلفها ووجهها المكرمل إلى أعلى.
