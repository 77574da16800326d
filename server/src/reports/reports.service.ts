import { Injectable, Logger } from '@nestjs/common';
import { buildReportDraft } from '@sideon/core/report/buildReportDraft';
import { DRAFT_MODEL_VERSION } from '@sideon/core/report/reconcileReport';
import type { ReportRequest } from '@sideon/core/report/types';
import { validateReport } from '@sideon/core/report/validateReport';

import type { ReportDto } from './dto/output/report.dto';
import { applyRewordings, buildRewordingPrompt } from './rewording';
import { LanguageModelService } from '../languageModel/languageModel.service';

@Injectable()
export class ReportsService {
  private readonly logger = new Logger(ReportsService.name);

  constructor(private readonly languageModel: LanguageModelService) {}

  /** Rules decide every finding. The model only rewords the draft, one text at a time. */
  async writeReport(request: ReportRequest, signal: AbortSignal): Promise<ReportDto> {
    const draft = buildReportDraft(request);
    const prompt = buildRewordingPrompt(request.shotTypeId, draft);
    const reply = await this.languageModel.completePrompt(prompt, signal);

    const { report, acceptedCount } = applyRewordings(draft, reply);
    if (acceptedCount === 0) {
      this.logger.warn('No text of the language model reply was usable; returning the draft');
    }
    const modelVersion = acceptedCount > 0 ? this.languageModel.modelName : DRAFT_MODEL_VERSION;

    const validation = validateReport({ ...report, modelVersion }, request);
    if (!validation.isValid) {
      throw new Error(`Report failed validation with violation "${validation.violation}"`);
    }
    return validation.report;
  }
}
