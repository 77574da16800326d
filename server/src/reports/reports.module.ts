import { Module } from '@nestjs/common';

import { ReportsController } from './reports.controller';
import { ReportsService } from './reports.service';
import { LanguageModelModule } from '../languageModel/languageModel.module';

@Module({
  imports: [LanguageModelModule],
  controllers: [ReportsController],
  providers: [ReportsService],
})
export class ReportsModule {}
